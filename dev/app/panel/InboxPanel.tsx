import type { ReactNode } from "react";
import { PanelSection } from "./PanelSection";
import { usePolledList } from "./usePolledList";

type Props = { title: string; path: string };

export function InboxPanel({ title, path }: Props): ReactNode {
    const messages = usePolledList<{ to: string; subject?: string; text: string }>(path);
    return (
        <PanelSection title={title}>
            <div className="message-list">
                {messages.length === 0 && <p>Empty.</p>}
                {messages
                    .map(({ to, subject, text }, index) => {
                        const link = /https?:\/\/\S+/.exec(text)?.[0];
                        return (
                            <p key={index}>
                                <b>{[to, subject].filter(Boolean).join(": ")}</b>
                                {`\n${text} `}
                                {link && (
                                    <a href={link} target="_blank" rel="noreferrer">
                                        Open link
                                    </a>
                                )}
                            </p>
                        );
                    })
                    .reverse()}
            </div>
        </PanelSection>
    );
}
