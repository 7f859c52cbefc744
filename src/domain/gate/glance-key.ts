/** The key of the small record that the first paint is drawn from. */
export const GLANCE_KEY = "glance";
