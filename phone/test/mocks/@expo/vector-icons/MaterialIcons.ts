// The real icon is a character of a font. Screen readers skip it, but testing-library adds it to a button's name.
export default 'MaterialIcon';
