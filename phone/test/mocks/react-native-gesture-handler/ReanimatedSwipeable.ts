// The real component, listed here so that it outlives a cold start together with the rest of its library.
export default jest.requireActual('react-native-gesture-handler/ReanimatedSwipeable').default;
