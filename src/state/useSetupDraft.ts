import { useAccount } from './useAccount';

export type SetupDraft = ReturnType<typeof useSetupDraft>;

export const useSetupDraft = () => useAccount().setupDraft;
