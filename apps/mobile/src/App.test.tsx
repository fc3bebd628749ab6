import { buildStraightPath, generateTrack } from "@lapwing/dev/shared/generateTrack";
import { signInWithoutServer } from "@lapwing/dev/test/signInWithoutServer";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import "../test/mockDevice";
import { createNativeAdapters } from "./adapters/native/createNativeAdapters";
import { App } from "./App";
import { createServices } from "./services/createServices";

configure({ asyncUtilTimeout: 60_000 });

async function pressButton(name: string | RegExp) {
    await fireEvent.press((await screen.findAllByRole(/button|tab/, { name })).at(-1)!);
}

async function expectText(text: string | RegExp) {
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

// The browser tests run on react-native-web, which accepts things that React Native does not, such as bare text.
test("the app records a run and opens its screens on React Native's own components", async () => {
    jest.useFakeTimers();
    const consoleError = jest.spyOn(console, "error");
    const services = createServices(createNativeAdapters(), "https://api.invalid");
    await render(<App services={services} />);
    await pressButton("SOS");
    await expectText("Call 112");
    await pressButton("Close");

    await act(async () => {
        await signInWithoutServer(services);
        await services.preferences.user.update({ hasCompletedOnboarding: true });
    });
    await pressButton("Start");
    await pressButton("Start run");
    await expectText("Pause");
    const fixes = generateTrack({ path: buildStraightPath(1500), speedMps: 3, startTimeMs: Date.now() });
    jest.setSystemTime(fixes.at(-1)!.t);
    await act(() => services.handleFixes(fixes));
    await pressButton("Finish");
    await pressButton("Save activity");
    await expectText("1.50 km");

    const visits = [
        [["Replay"], "Play"],
        [["Share"], "Share image"],
        [["Post"], "Add photos"],
        [["Back", /History/, /Community/, /Race/, /Drag sprint/], "Start sprint"],
        [[/Ghost race/], "Your best run"],
        [[/Profile/, /Alarms/, "Add alarm"], "Save alarm"],
        [["Back", /Settings/], "Auto-pause"],
        [[/Shop/], "No connection"],
    ] as const;
    for (const [buttonNames, expectedText] of visits) {
        for (const name of buttonNames) await pressButton(name);
        await expectText(expectedText);
        await pressButton("Back");
    }
    expect(consoleError).not.toHaveBeenCalled();
});
