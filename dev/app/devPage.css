.dev-page {
    display: flex;
    flex: 1;
    height: 100%;
    align-items: center;
    justify-content: center;
    gap: 24px;
    background: #d9e2de;
}
.phone {
    position: relative;
    display: flex;
    flex: none;
    flex-direction: column;
    width: 100%;
    height: 100%;
    overflow: hidden;
    isolation: isolate;
}
.dev-panel {
    position: fixed;
    inset: 0;
    box-sizing: border-box;
    padding: 16px;
    overflow-y: auto;
    background: #d9e2de;
}
.panel-toggle {
    position: fixed;
    top: 0;
    left: 50%;
    padding: 0 10px;
    border: 0;
    border-radius: 0 0 6px 6px;
    font-size: 11px;
    color: #fff;
    background: #0f1b17;
}

@media (min-width: 800px) {
    .phone {
        width: 390px;
        height: min(844px, 100% - 32px);
        border: 8px solid #0f1b17;
        border-radius: 32px;
    }
    .dev-panel {
        position: static;
        width: 360px;
        height: 100%;
    }
    .panel-toggle {
        right: 16px;
        left: auto;
    }
}

.dev-ui {
    font:
        13px/1.4 system-ui,
        sans-serif;
    color: #0f1b17;
}
.dev-ui h2 {
    margin: 0;
    font-size: 14px;
}
.dev-ui p {
    margin: 0;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
}
.dev-ui :is(button, input, select) {
    min-width: 0;
    padding: 6px 8px;
    border: 1px solid #9db0a9;
    border-radius: 6px;
    font: inherit;
    color: inherit;
    background: #fff;
}
.dev-ui button {
    cursor: pointer;
    background: #eef3f1;
}
.dev-ui label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
}
.dev-ui label > :is(input:not([type="checkbox"]), select) {
    box-sizing: border-box;
    width: 60%;
}
.dev-ui section,
.system-sheet {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 12px;
    border-radius: 10px;
    background: #fff;
}
.dev-ui section + section {
    margin-top: 10px;
}
.dev-ui .button-row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
}
.dev-ui .message-list {
    display: grid;
    gap: 8px;
    max-height: 140px;
    overflow-y: auto;
}
.system-backdrop,
.lock-screen {
    position: absolute;
    inset: 0;
    z-index: 1;
}
.system-backdrop {
    display: flex;
    flex-direction: column;
    justify-content: flex-end;
    padding: 8px;
    background: rgb(0 0 0 / 50%);
}
.system-sheet {
    overflow-y: auto;
}
.lock-screen {
    border: 0;
    font-size: 16px;
    color: #fff;
    background: #000;
}
