import type { ReactNode } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

const sheetStore = createStore<{ sheet: { title: string; content: ReactNode } | null }>(() => ({ sheet: null }));

/** Shows UI that the phone's system would draw, such as a share sheet, and resolves with what closes it. */
export function showSystemSheet<Result>(
    title: string,
    renderContent: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
    return new Promise((resolve) => {
        const content = renderContent((result) => {
            sheetStore.setState({ sheet: null });
            resolve(result);
        });
        sheetStore.setState({ sheet: { title, content } });
    });
}

export function SystemSheet({ title, children }: { title: string; children: ReactNode }): ReactNode {
    return (
        <div className="system-backdrop">
            <div className="system-sheet dev-ui" role="dialog" aria-label={title}>
                <h2>{title}</h2>
                {children}
            </div>
        </div>
    );
}

export function SystemSheetHost(): ReactNode {
    const { sheet } = useStore(sheetStore);
    return sheet && <SystemSheet title={sheet.title}>{sheet.content}</SystemSheet>;
}
