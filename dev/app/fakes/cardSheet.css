.card-sheet {
    display: grid;
    gap: 10px;
}
.dev-ui .card-sheet > button,
.dev-ui .card-sheet input {
    min-height: 44px;
    border-radius: 10px;
    font-size: 15px;
}
.dev-ui .card-sheet :is(.primary:enabled, [aria-pressed="true"]) {
    border-color: #047857;
    color: #fff;
    background: #047857;
}
.card-sheet [role="alert"] {
    color: #c81e1e;
}
