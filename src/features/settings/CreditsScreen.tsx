import { DetailRow } from '@ui/components/DetailRow';
import { Section } from '@ui/components/Section';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ScrollScreen } from '../common/Screen';

export function CreditsScreen(): ReactNode {
  return (
    <ScrollScreen title="Chart and data credits">
      <Text variant="bodyLarge">
        The chart is stored on your phone and works offline. It has no depths, buoys or marinas, and
        is not for navigation. Its main licence is at openstreetmap.org/copyright.
      </Text>
      <Section title="Chart">
        <DetailRow
          label="Coast and inland water"
          value="© OpenStreetMap contributors, under the Open Database License"
        />
        <DetailRow
          label="Lakes and estuaries"
          value="GSHHG, by Paul Wessel and Walter H. F. Smith, under LGPL 3.0 or later"
        />
        <DetailRow label="Rivers and sea names" value="Natural Earth, public domain" />
        <DetailRow label="Towns" value="GeoNames, under CC BY 4.0" />
        <DetailRow label="Drawn by" value="MapLibre, under the BSD 2-Clause License" />
      </Section>
      <Section title="Tides and weather">
        <DetailRow
          label="Tides and stations"
          value="NOAA Center for Operational Oceanographic Products and Services, public domain"
        />
        <DetailRow label="Alerts" value="US National Weather Service, public domain" />
      </Section>
      <Section title="Type and icons">
        <DetailRow
          label="Text"
          value="Atkinson Hyperlegible Next, by the Braille Institute, and Noto Sans, under the SIL Open Font License 1.1"
        />
        <DetailRow
          label="Icons"
          value="Material Design Icons, by Pictogrammers, under the Apache License 2.0"
        />
      </Section>
    </ScrollScreen>
  );
}
