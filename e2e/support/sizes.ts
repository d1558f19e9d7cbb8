export const PHONE_SIZE = { width: 390, height: 844 };
export const SMALL_PHONE_SIZE = { width: 320, height: 640 };
export const TABLET_SIZE = { width: 1024, height: 768 };
