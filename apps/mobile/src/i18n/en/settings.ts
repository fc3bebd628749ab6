export const settings = {
    title: "Settings",
    account: "Account",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutMessage:
        "Your activities stay on this phone for when you sign in again. A recording in progress keeps going.",
};
