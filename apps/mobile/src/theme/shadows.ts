// Styles rather than classes: a shadow class declares a variable, and on phones NativeWind remounts a view that gains one.
export const shadows = {
  button: { boxShadow: "0 1px 2px #0000001f" },
  overlay: { boxShadow: "0 8px 24px #00000033" },
};
