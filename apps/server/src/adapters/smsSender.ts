/** `to` is in E.164. */
export type Sms = { to: string; text: string };

export type SmsSender = {
    /** Resolves once the message center has accepted the message. */
    sendSms(sms: Sms): Promise<void>;
};
