/** A phone's hardware keyboard presses any control by itself. */
export const pressedBySpace: (press: () => void) => object = () => ({});
