/** Wording by refusal code. A code that is not here shows the refusal's own message. */
export const refusals = {
  unreachable: "We can't reach Topoff. Check your connection and try again.",
  store_full: "Your phone couldn't save that. Free up some space and try again.",
  wrong_date: "Your phone's date is wrong. Fix it in the phone's settings and try again.",
} as const;
