export interface SignInTables {
  signIns: {
    phoneKey: string;
    codeHash: string | null;
    expiresAt: number;
    resendAt: number;
    wrongCodes: number;
    lockedUntil: number;
  };
  sessions: {tokenHash: string; userId: string; lastUsedAt: number};
}
