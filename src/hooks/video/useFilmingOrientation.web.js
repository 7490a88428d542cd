/** A browser turns its camera's picture itself. */
export const useFilmingOrientation = () => "any";
