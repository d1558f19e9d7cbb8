type PhoneSetting =
  'token' | 'airplane' | 'twelveHour' | 'permission' | 'scheduled' | 'crashReports';

/** Each simulated phone has a name, which keeps its data apart from the others'. */
export const FIRST_PHONE = 'first';

export const settingKey = (phone: string, setting: PhoneSetting) => `topoff.${phone}.${setting}`;

/** What a phone's operating system would remember. The page around the phone shares it. */
export function phoneSettings(phone: string) {
  return {
    get: (setting: PhoneSetting) => localStorage.getItem(settingKey(phone, setting)),
    set(setting: PhoneSetting, value: string | null) {
      if (value === null) localStorage.removeItem(settingKey(phone, setting));
      else localStorage.setItem(settingKey(phone, setting), value);
    },
  };
}
export type PhoneSettings = ReturnType<typeof phoneSettings>;
