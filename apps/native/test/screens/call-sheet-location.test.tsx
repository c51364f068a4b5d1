import { fireEvent, screen } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import { GoogleMap } from "@/components/map/google-map";

import { createSheetProject, DATE, pickDateTime, PIER } from "../call-sheet-fixture";
import { advanceTime, enterText, pressButton, setOnline } from "../render-app";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const mockAnimateCamera = jest.fn();
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const HENGDIAN = {
  id: 1,
  name: "横店",
  nearestCity: "义乌",
  country: "China",
  lat: 29.2,
  lng: 120.3,
};
const STORED_WEATHER = {
  ...PIER,
  weatherSummary: "rain",
  tempMinC: 7,
  tempMaxC: 9,
  weatherKey: `${DATE}|50.8|-1.1`,
  weatherFetchedAt: "2031-05-11T09:00:00Z",
};

describe("location", () => {
  async function openLocation(MapPicker = GoogleMap) {
    const fixture = createSheetProject();
    fixture.server.addRoute("GET", "/places", ({ query }) =>
      query.query === "横店" ? [HENGDIAN] : [],
    );
    await fixture.openSheet({ MapPicker });
    await pressButton("Set location");
    return fixture;
  }

  test("with the permission denied, a tap on the map still sets the pin", async () => {
    jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
    const { getSheet } = await openLocation();

    await pressButton("Use my location");
    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
    const coordinate = { latitude: 50.796_212_3, longitude: -1.1 };
    await fireEvent(screen.getByTestId("map"), "press", { nativeEvent: { coordinate } });
    await pressButton("Save");

    expect(getSheet()).toMatchObject({ lat: 50.79621, lng: -1.1 });
    expect(await screen.findByText("12–18°C")).toBeOnTheScreen();
  });

  test("the current position sets the pin", async () => {
    jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
    jest
      .mocked(getCurrentPositionAsync)
      .mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
    const { getSheet } = await openLocation(null);

    await pressButton("Use my location");
    await pressButton("Save");

    expect(getSheet()).toMatchObject({ lat: 1, lng: 2 });
  });

  test("without a map, a search result sets the pin and keeps a typed address", async () => {
    const { getSheet } = await openLocation(null);

    await enterText("Name or address", "秦王宫");
    await enterText("Search for a town or city", "横店");
    await pressButton(/Near 义乌/);
    await pressButton("Save");

    expect(getSheet()).toMatchObject({ placeName: "秦王宫", lat: 29.2, lng: 120.3 });
  });

  test("without a map, the editor confirms that a search result set the position", async () => {
    await openLocation(null);
    expect(screen.queryByText("Position set")).toBeNull();

    await enterText("Search for a town or city", "横店");
    await pressButton(/Near 义乌/);

    expect(screen.getByText("Position set")).toBeOnTheScreen();
  });

  test("the map centers on a search result", async () => {
    await openLocation();

    await enterText("Search for a town or city", "横店");
    await pressButton(/Near 义乌/);

    expect(mockAnimateCamera.mock.lastCall[0].center).toEqual({ latitude: 29.2, longitude: 120.3 });
  });

  test("towns with the same name and label are told apart by their coordinates", async () => {
    const { server } = await openLocation();
    server.addRoute("GET", "/places", () => [HENGDIAN, { ...HENGDIAN, id: 2, lat: 30 }]);

    await enterText("Search for a town or city", "横店");

    expect(screen.getByText(/30.0000, 120.3000/)).toBeOnTheScreen();
  });

  test("a search without a match says what to do", async () => {
    await openLocation();

    await enterText("Search for a town or city", "Atlantis");

    expect(screen.getByText(/No town by that name/)).toBeOnTheScreen();
  });

  test("offline, search is disabled with its reason", async () => {
    await openLocation();

    await setOnline(false);

    expect(screen.getByLabelText("Search for a town or city")).toBeDisabled();
    expect(screen.getByText(/Search needs a connection/)).toBeOnTheScreen();
  });
});

describe("weather", () => {
  test("opening a stale sheet stores a new forecast", async () => {
    const { getSheet, openSheet } = createSheetProject({ sheet: STORED_WEATHER });

    await openSheet();

    expect(screen.getByText("12–18°C")).toBeOnTheScreen();
    expect(getSheet()).toMatchObject({ weatherSummary: "partly_cloudy", sunrise: "05:16" });
  });

  test("a viewer sees the new forecast and writes nothing", async () => {
    const { server, openSheet } = createSheetProject({ role: "viewer", sheet: STORED_WEATHER });

    await openSheet();

    expect(screen.getByText("12–18°C")).toBeOnTheScreen();
    expect(
      server.requests.filter(
        ({ method, path }) => method !== "GET" && path.includes("call-sheets"),
      ),
    ).toEqual([]);
  });

  test("a provider error keeps the last values until a retry succeeds", async () => {
    const { forecast, openSheet } = createSheetProject({ sheet: STORED_WEATHER });
    const workingForecast = { ...forecast };
    Object.assign(forecast, { status: "failed", weather: null });
    await openSheet();
    expect(screen.getByText("7–9°C")).toBeOnTheScreen();

    Object.assign(forecast, workingForecast);
    await pressButton("Try again");

    expect(screen.getByText("12–18°C")).toBeOnTheScreen();
  });

  test("a date changed offline hides the weather until the connection returns", async () => {
    await createSheetProject({ sheet: PIER }).openSheet();
    await setOnline(false);

    await pickDateTime("Date", "2031-05-15T12:00:00Z");
    expect(screen.getByText("Weather loads when you’re back online")).toBeOnTheScreen();
    expect(screen.queryByText(/12–18°C|05:16/)).toBeNull();
    await setOnline(true);

    expect(screen.getByText("12–18°C")).toBeOnTheScreen();
  });

  test("a polar day is stated in words", async () => {
    const { forecast, openSheet } = createSheetProject({ sheet: PIER });
    Object.assign(forecast, { dayType: "polarDay", sunrise: null, sunset: null });

    await openSheet();

    expect(screen.getByText("The sun doesn’t set")).toBeOnTheScreen();
  });

  test("typed weather survives a refresh", async () => {
    const { forecast, openSheet } = createSheetProject({ sheet: PIER });
    await openSheet();
    await pressButton("Edit weather");
    await enterText("Conditions", "Sea mist");
    await enterText("Min °C", "-2");
    await pressButton("Save");

    forecast.fetchedAt = "2031-05-14T09:00:00Z";
    await openSheet();

    expect(screen.getByText("Sea mist")).toBeOnTheScreen();
    expect(screen.getByText("−2 to 18°C")).toBeOnTheScreen();
  });

  test("weather typed for another date is hidden until it is reviewed", async () => {
    const sheet = { ...STORED_WEATHER, isWeatherManual: true, weatherKey: "2031-05-01|50.8|-1.1" };
    await createSheetProject({ sheet }).openSheet();
    expect(screen.queryByText("7–9°C")).toBeNull();

    await pressButton("Review");
    await pressButton("Use the forecast");

    expect(screen.getByText("12–18°C")).toBeOnTheScreen();
  });

  test("another time zone brings its own sun times", async () => {
    const { server, forecast, getSheet, openSheet } = createSheetProject({ sheet: PIER });
    server.addRoute("GET", "/time-zones", () => ({ timeZones: ["Europe/London", "Europe/Paris"] }));
    await openSheet();
    forecast.sunrise = "06:16";

    await pressButton("Time zone Europe/London");
    await fireEvent.press(await screen.findByRole("radio", { name: "Europe/Paris" }));
    await advanceTime();

    expect(getSheet()).toMatchObject({ timeZone: "Europe/Paris", sunrise: "06:16" });
  });
});
