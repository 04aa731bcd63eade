import { fireEvent, render, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import EmptyState from "./EmptyState";
import QueryContent from "./QueryContent";

test("the empty state of a list has the list's pull to refresh", () => {
    const listProps = { isRefreshing: false, onRefresh: jest.fn() };
    render(
        <QueryContent
            query={{ data: [], listProps }}
            isEmpty={() => true}
            emptyState={<EmptyState title="No voters" />}
        />,
    );

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(listProps.onRefresh).toHaveBeenCalledTimes(1);
});
