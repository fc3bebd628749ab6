import type { AlarmRing } from "@lapwing/core";
import { render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { BackHandler, Platform } from "react-native";
import { i18n } from "../../../i18n/i18n";
import { ServicesContext } from "../../../providers/servicesContext";
import type { Services } from "../../../services/createServices";
import { RingingScreen } from "./RingingScreen";

jest.mock("../../../components/AppHeader");
jest.mock("../../../components/ScreenContainer");

test("Android's Back is consumed for as long as the alarm rings", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const subscription = { remove: jest.fn() };
    const addListener = jest.spyOn(BackHandler, "addEventListener").mockReturnValue(subscription);
    const keepAwake = { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() };
    await render(
        <ServicesContext value={{ adapters: { keepAwake } } as Services}>
            <I18nextProvider i18n={i18n}>
                <RingingScreen ring={{ task: "steps" } as AlarmRing} />
            </I18nextProvider>
        </ServicesContext>,
    );
    expect(addListener.mock.lastCall![1]()).toBe(true);
    await screen.unmount();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
});
