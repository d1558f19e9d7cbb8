/** The code that a call is refused with, or 'allowed'. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(() => 'allowed').catch(error => error.code);
