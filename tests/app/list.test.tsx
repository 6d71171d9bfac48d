import { render, screen } from "@testing-library/react-native";
import { List } from "@/components/ui";

test("a list draws again only the row that changed", () => {
  jest.useFakeTimers();
  const renderItem = jest.fn(() => null);
  const list = (...data) => <List data={data} renderItem={renderItem} />;
  render(list("Maths", "Art", "Law"));
  renderItem.mockClear();
  screen.rerender(list("Maths", "Music", "Law"));
  expect(renderItem.mock.calls.map(([{ item }]) => item)).toEqual(["Music"]);
});
