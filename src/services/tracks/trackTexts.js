import { format } from "date-fns/format";

/** Returns the racer's name for the track. An unnamed track goes by the date of its first run. */
export const formatTrackName = (track) =>
  track.name ?? `Track from ${format(track.createdAt, "MMM d, yyyy")}`;
