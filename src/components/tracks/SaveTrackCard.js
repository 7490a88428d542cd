export { SessionTrackCard as SaveTrackCard } from "./SessionTrackCard.js";
