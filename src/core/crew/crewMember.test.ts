import { parseInput } from '../validation/parseInput';
import { crewMemberSchema } from './crewMember';

test('only the name is required', () => {
  expect(parseInput(crewMemberSchema, { name: 'Tom', phone: '', email: '' })).toEqual({
    name: 'Tom',
    phone: null,
    email: null,
    emergencyContact: null,
    userId: null,
  });
});

test.each([
  [{ name: '' }, 'Name is required'],
  [{ phone: '555' }, 'Phone must have 7–15 digits'],
  [{ email: 'tom' }, 'Enter an e-mail address like name@example.com'],
  [{ userId: 'tom' }, 'Linked account is not valid'],
])('refuses %j', (overrides, message) => {
  expect(() => parseInput(crewMemberSchema, { name: 'Tom', ...overrides })).toThrow(message);
});
