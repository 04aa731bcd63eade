import { useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";
import { spacing } from "../theme";

// Keeps the error message or counter under the input visible too.
const INPUT_MARGIN = spacing.xxl;

/**
 * A ScrollView for a parent that shrinks above the keyboard. It scrolls the focused input into view,
 * which iOS does not do for a multiline input.
 */
const FormScrollView = ({ ref, ...scrollViewProps }) => {
    const scrollViewRef = useRef(null);
    const contentRef = useRef(null);
    const viewportRef = useRef({ offset: 0, height: 0 });

    useImperativeHandle(ref, () => scrollViewRef.current);

    useEffect(() => {
        const scrollToInput = (left, top, width, height) => {
            const requiredOffset = top + height + INPUT_MARGIN - viewportRef.current.height;
            if (requiredOffset > viewportRef.current.offset) {
                scrollViewRef.current.scrollTo({ y: requiredOffset });
            }
        };
        const subscription = Keyboard.addListener("keyboardDidShow", () => {
            // measureLayout does not call back for an input outside this view.
            const focusedInput = TextInput.State.currentlyFocusedInput();
            focusedInput?.measureLayout(contentRef.current, scrollToInput);
        });
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollViewRef}
            innerViewRef={contentRef}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onLayout={({ nativeEvent }) => {
                viewportRef.current.height = nativeEvent.layout.height;
            }}
            onScroll={({ nativeEvent }) => {
                viewportRef.current.offset = nativeEvent.contentOffset.y;
            }}
            {...scrollViewProps}
        />
    );
};

export default FormScrollView;
