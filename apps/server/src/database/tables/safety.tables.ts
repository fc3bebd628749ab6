export type SafetyTables = {
    emergencyContacts: { userId: string; sortIndex: number; id: string; name: string; phone: string };
};
