/** What has been typed so far. A new password stays here until the code proves the address. */
export interface Draft {
  email: string;
  displayName: string;
  password: string;
}

/** The props of a screen that collects a draft and then asks for a code. */
export interface DraftScreenProps {
  serverUrl: string;
  draft: Draft;
  onSubmit: (typed: Partial<Draft>) => Promise<void>;
  onBack: (typed: Partial<Draft>) => void;
}
