import { nanoid } from 'nanoid/non-secure';

/** Names something made on the phone. It has to be unique, not secret. */
export const newId = () => nanoid();
