export const onboarding = {
    signIn: {
        tagline: "Run. Ride. Race.",
        title: "Sign in or join",
        explanation: "We'll email you a six-digit code. There's no password to remember.",
        email: "Email",
        invalidEmail: "Enter your full email address.",
        sendCode: "Send code",
        codeTitle: "Check your email",
        codeExplanation: "We sent a six-digit code to {{email}}.",
        code: "Sign-in code",
        invalidCode: "Enter the six digits from the email.",
        submit: "Sign in",
        resend: "Resend code",
        resent: "A new code is on its way",
        changeEmail: "Change email",
    },
    step: "Step {{stepNumber}} of {{stepCount}}",
    notNow: "Not now",
    name: {
        title: "What should we call you?",
        message: "Friends find you by this name, and it appears on leaderboards and posts.",
        label: "Display name",
        invalid: "Enter a name of up to {{maxLength}} characters.",
    },
    foreground: {
        title: "Map your runs and rides",
        message:
            "Lapwing needs your precise location to draw your route and measure distance and pace. Your activities stay private until you post them.",
        allow: "Allow location",
    },
    background: {
        title: "Keep recording in your pocket",
        message:
            "Choose “Always” or “Allow all the time”, so that recording goes on while your screen is locked. Lapwing follows you only while you record, race or share your location.",
        allow: "Allow always",
    },
    battery: {
        title: "GPS drains your battery",
        message:
            "Recording in the background uses much more power than usual. Charge up before a long outing, and turn off battery saver, which can interrupt a recording.",
        confirm: "Got it",
    },
    contacts: {
        title: "Who should know where you are?",
        message:
            "Add up to {{maxCount}} emergency contacts. With one tap, SOS texts them your live location. They don't need the app.",
        skip: "Skip for now",
        done: "Done",
    },
};
