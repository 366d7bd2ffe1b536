import { object, type InferType } from 'yup';

import {
  createOptionalEmail,
  createOptionalId,
  createOptionalPhone,
  createOptionalText,
  createRequiredText,
} from '../validation/fields';

export const crewMemberSchema = object({
  name: createRequiredText('Name', 80),
  phone: createOptionalPhone('Phone'),
  email: createOptionalEmail(),
  emergencyContact: createOptionalText('Emergency contact', 200),
  userId: createOptionalId('Linked account'),
});

export type CrewMemberInput = InferType<typeof crewMemberSchema>;

export interface CrewMember extends CrewMemberInput {
  id: string;
}
