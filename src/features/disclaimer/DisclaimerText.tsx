import { Notice } from '@ui/components/Notice';
import { Section } from '@ui/components/Section';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

/** A change of meaning here requires increasing `CURRENT_DISCLAIMER_VERSION`. */
const SECTIONS = [
  {
    title: 'Not for navigation',
    text: 'Dueback is an informational aid. It does not replace official charts, forecasts and notices, a proper lookout, or good seamanship. Its chart shows no depths, buoys or hazards, and draws some water as land. You alone are responsible for your boat and everyone aboard.',
  },
  {
    title: 'Not a rescue service',
    text: 'Filing a float plan sends nothing to the Coast Guard or any other authority. If you are overdue, only the people who follow your plan are alerted, and they must call for help. Make sure that one of them stays ashore.',
  },
  {
    title: 'Phones and networks fail',
    text: 'Sharing and alerts need signal, battery, location permission and working e-mail. A position or an alert can be late, wrong or missing. Carry a VHF radio, and an emergency beacon offshore.',
  },
  {
    title: 'Reports are not checked',
    text: 'Reports come from other boaters, and can be wrong or out of date. Tides are predictions, and weather alerts can be delayed. No report and no alert does not mean that conditions are safe.',
  },
  {
    title: 'Your data',
    text: 'Dueback links your location, contact details and identifiers to your account. Anyone with the share code of a plan can see that plan, the people aboard and its track. Other boaters see your reports and their positions, but not your name. You can delete your account in Settings.',
  },
];

export function DisclaimerText(): ReactNode {
  return (
    <>
      <Notice
        tone="danger"
        icon="lifebuoy"
        title="In an emergency"
        message="Call the Coast Guard on VHF channel 16, or dial 911. Dueback cannot call for help."
      />
      {SECTIONS.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Text variant="bodyLarge">{text}</Text>
        </Section>
      ))}
    </>
  );
}
