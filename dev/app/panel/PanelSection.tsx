import type { ReactNode } from "react";

type Props = { title: string; children: ReactNode };

export function PanelSection({ title, children }: Props): ReactNode {
    return (
        <section aria-label={title}>
            <h2>{title}</h2>
            {children}
        </section>
    );
}
