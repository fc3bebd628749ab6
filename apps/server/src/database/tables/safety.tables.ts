export type SafetyTables = {
    emergencyContacts: { userId: string; sortIndex: number; id: string; name: string; phone: string };
    liveShares: { id: string; userId: string; token: string; stopKey: string; startedAt: Date; expiresAt: Date };
    liveSharePositions: {
        shareId: string;
        slotIndex: number;
        recordedAt: Date;
        lat: number;
        lng: number;
        accuracyM: number | null;
    };
    liveShareTexts: { shareId: string; phone: string; isSent: boolean };
};
