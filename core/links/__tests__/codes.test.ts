import { CODE_ALPHABET, codeSchema } from '../../schemas/link';
import { assertRoomFor } from '../codes';

test('a code is read as people type it, and has no look-alikes', () => {
  expect(codeSchema.parse(' k7m-2 qx\n')).toBe('K7M2QX');
  expect(codeSchema.safeParse('K7M2Q').error.issues[0].message).toBe(
    'A code has 6 letters and numbers.',
  );
  expect(CODE_ALPHABET).not.toMatch(/[01OIL]/);
});

test('a full team takes nobody new', () => {
  const memberIds = Array.from({ length: 499 }, (_, index) => `member-${index}`);
  const team = { id: 't', name: 'T', ownerId: 'o', staffIds: ['o'], memberIds, applicantIds: [] };
  expect(() => assertRoomFor('new', team)).not.toThrow();
  const full = { ...team, applicantIds: ['child'] };
  expect(() => assertRoomFor('new', full)).toThrow('full');
  expect(() => assertRoomFor('child', full)).not.toThrow();
});
