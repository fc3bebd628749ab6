export const contacts = {
    add: "Add contact",
    edit: "Edit contact",
    editNamed: "Edit {{name}}",
    removeNamed: "Remove {{name}}",
    removeTitle: "Remove {{name}}?",
    removeMessage: "They will no longer get your live location from SOS.",
    name: "Name",
    invalidName: "Enter a name of up to {{maxLength}} characters.",
    phone: "Phone number",
    invalidPhone: "Check the number. For one abroad, start with + and its country code.",
};
