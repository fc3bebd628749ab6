import type { Mail, Mailer } from "@lapwing/server/adapters/mailer";
import type { Sms, SmsSender } from "@lapwing/server/adapters/smsSender";

class FakeInbox<Message> {
    readonly messages: Message[] = [];
    isFailing = false;

    protected async receiveMessage(message: Message): Promise<void> {
        if (this.isFailing) throw new Error("fake inbox has isFailing=true");
        this.messages.push(message);
    }
}

export class FakeMailer extends FakeInbox<Mail> implements Mailer {
    sendMail = this.receiveMessage;

    getSignInCode(email: string): string {
        const code = this.messages.findLast((mail) => mail.to === email)?.subject.match(/^\d{6}/)?.[0];
        if (!code) throw new Error(`the last mail to email=${email} holds no sign-in code`);
        return code;
    }
}

export class FakeSmsSender extends FakeInbox<Sms> implements SmsSender {
    sendSms = this.receiveMessage;
}
