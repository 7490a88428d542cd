import { z } from "zod";
import { MAX_QUERY_LENGTH, unpackTrack } from "../../core/tracks/trackRows.js";
import { installCatalogue } from "./installCatalogue.js";
import { findTracks } from "./queries.js";

// A form with nothing typed in sends "?q=&lat=&lon=".
const optional = (schema) => z.preprocess((value) => value || undefined, schema.optional());

const querystring = z
  .object({
    q: optional(z.string().max(MAX_QUERY_LENGTH)).describe("A name, town or country"),
    lat: optional(z.coerce.number().min(-90).max(90)).describe("With lon: nearest first"),
    lon: optional(z.coerce.number().min(-180).max(180)),
    limit: optional(z.coerce.number().int().min(1).max(100_000)),
    updatedAfter: optional(z.iso.datetime({ precision: 3 })).describe("Later changes, in order"),
    exceptEdition: optional(z.string().regex(/^\w{1,40}$/)).describe("Leave out that bundled list"),
    packed: optional(z.stringbool()).describe("Send outlineSteps in place of outline"),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: "Give both lat and lon, or neither",
  });

export const tracksRoutes = async (app) => {
  await installCatalogue(app.db);

  app.get(
    "/tracks",
    { schema: { summary: "The track catalogue; needs no account", tags: ["tracks"], querystring } },
    async ({ query }) => {
      const tracks = await findTracks(app.db, query);
      return query.packed ? tracks : tracks.map(unpackTrack);
    },
  );
};
