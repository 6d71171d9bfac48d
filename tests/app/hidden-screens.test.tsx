import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  NavigationContainer,
  createNavigationContainerRef,
  useIsFocused,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { useLayoutEffect } from "react";
import { Platform } from "react-native";
import { ProfileContext, useProfile } from "@/hooks/use-profile";
import { frameScreen } from "@/navigation/screen-frame";

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const onDrawn = jest.fn();

function Probe({ route }) {
  const { name } = useProfile();
  const drawn = `${route.name}, ${useIsFocused() ? "in view" : "hidden"}: ${name}`;
  useLayoutEffect(() => void onDrawn(drawn), [drawn]);
  return null;
}

const Screens = () => (
  <Stack.Navigator screenLayout={frameScreen}>
    {["Year", "Unit", "Subject"].map((name) => (
      <Stack.Screen key={name} name={name} component={Probe} />
    ))}
  </Stack.Navigator>
);

const app = (name) => (
  <ProfileContext value={{ name }}>
    <NavigationContainer ref={navigation}>
      <Tab.Navigator screenLayout={frameScreen}>
        <Tab.Screen name="Rules" component={Probe} />
        <Tab.Screen name="Results" component={Screens} />
      </Tab.Navigator>
    </NavigationContainer>
  </ProfileContext>
);

function drawnBy(action) {
  onDrawn.mockClear();
  act(action);
  return onDrawn.mock.calls.flat();
}

const save = () => screen.rerender(app("new"));
const onIos = (drawn) => (Platform.OS === "ios" ? [drawn] : []);

beforeEach(() => {
  jest.useFakeTimers();
  render(app("old"));
  for (const name of ["Results", "Unit", "Subject"])
    act(() => navigation.navigate(name));
});

test("a change draws the screen in view, and then only what a back swipe reveals", () => {
  expect(drawnBy(save)).toEqual([
    "Subject, in view: new",
    ...onIos("Unit, hidden: new"),
  ]);
});

test("a screen is never in view with what it held", () => {
  save();
  expect(drawnBy(() => navigation.goBack())).toEqual([
    "Unit, in view: new",
    ...onIos("Year, hidden: new"),
  ]);
  expect(drawnBy(() => navigation.navigate("Rules"))).toEqual([
    "Rules, in view: new",
    "Unit, hidden: new",
  ]);
});

test("no screen of a hidden tab follows", () => {
  act(() => navigation.navigate("Rules"));
  expect(drawnBy(save)).toEqual(["Rules, in view: new"]);
});

test("a screen that is left by its own save draws it", () => {
  const drawn = drawnBy(() => {
    save();
    navigation.navigate("Rules");
  });
  expect(drawn).toContain("Subject, hidden: new");
});
