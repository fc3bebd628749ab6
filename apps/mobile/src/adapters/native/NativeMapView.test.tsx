import { fireEvent, render, screen } from "@testing-library/react-native";
import type MapView from "react-native-maps";
import { NativeMapView } from "./NativeMapView";

const mockMap = {
    fitToCoordinates: jest.fn(),
    setCamera: jest.fn(),
    animateCamera: jest.fn(),
} satisfies Partial<MapView>;

jest.mock("react-native-maps", () => {
    const React = require("react");
    function MockMapView({ ref, ...props }: { ref: unknown }) {
        React.useImperativeHandle(ref, () => mockMap);
        return React.createElement("MapView", { ...props, testID: "map" });
    }
    return { __esModule: true, default: MockMapView, Marker: "Marker", Polyline: "Polyline" };
});

const LINES = [
    {
        id: "route",
        color: "red",
        path: [
            { lat: 1, lng: 2 },
            { lat: 3, lng: 4 },
        ],
    },
];

afterEach(() => jest.clearAllMocks());

test("the map fits its lines once it is ready, and not again when a marker moves", async () => {
    await render(<NativeMapView lines={LINES} markers={[]} />);
    await fireEvent(screen.getByTestId("map"), "mapReady");
    await screen.rerender(
        <NativeMapView lines={LINES} markers={[{ id: "replay", color: "red", position: { lat: 2, lng: 3 } }]} />,
    );
    expect(mockMap.fitToCoordinates.mock.calls.map(([coordinates]) => coordinates)).toEqual([
        [
            { latitude: 1, longitude: 2 },
            { latitude: 3, longitude: 4 },
        ],
    ]);
});

test("following sets the zoom once, and then only moves the center", async () => {
    await render(<NativeMapView lines={LINES} markers={[]} followedPosition={{ lat: 1, lng: 2 }} />);
    await fireEvent(screen.getByTestId("map"), "mapReady");
    await screen.rerender(<NativeMapView lines={LINES} markers={[]} followedPosition={{ lat: 3, lng: 4 }} />);
    expect(mockMap.setCamera).toHaveBeenCalledTimes(1);
    expect(mockMap.animateCamera).toHaveBeenCalledWith({ center: { latitude: 3, longitude: 4 } });
    expect(mockMap.fitToCoordinates).not.toHaveBeenCalled();
});
