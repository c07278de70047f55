CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS cube;--> statement-breakpoint

-- Lowercase words without accents or punctuation, as splitSearchWords produces in packages/core.
CREATE FUNCTION normalize_search_text(content text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN btrim(regexp_replace(lower(unaccent('unaccent', content)), '[^a-z0-9]+', ' ', 'g'));
--> statement-breakpoint

-- One spelling for a Colombian address: 'Cra. 35 No. 8A-40' becomes 'carrera 35 8 a 40'.
CREATE FUNCTION normalize_address(address text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN (
    SELECT string_agg(
      CASE
        WHEN token[1] IN ('cl', 'cll', 'ac') THEN 'calle'
        WHEN token[1] IN ('cr', 'cra', 'kr', 'kra', 'ak') THEN 'carrera'
        WHEN token[1] IN ('av', 'avda') THEN 'avenida'
        WHEN token[1] IN ('dg', 'diag') THEN 'diagonal'
        WHEN token[1] IN ('tv', 'transv') THEN 'transversal'
        ELSE token[1]
      END,
      ' ' ORDER BY token_index
    )
    FROM regexp_matches(normalize_search_text(address), '[a-z]+|[0-9]+', 'g')
      WITH ORDINALITY AS tokens (token, token_index)
    WHERE token[1] NOT IN ('n', 'no', 'nro', 'num', 'numero')
  );
--> statement-breakpoint

-- Cartesian coordinates in meters on a spherical Earth.
CREATE FUNCTION to_earth_position(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[
    6371000 * cosd(lat) * cosd(lng), 6371000 * cosd(lat) * sind(lng), 6371000 * sind(lat)
  ]);
--> statement-breakpoint

-- The open minutes, counted from 00:00 on Sunday. The previous and the next week are included, so
-- that a shift or a searched range can cross from Saturday into Sunday.
CREATE FUNCTION to_open_minutes(hours jsonb) RETURNS int4multirange
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN (
    SELECT coalesce(range_agg(int4range(
      (week * 7 + shift.day) * 1440 + extract(epoch FROM shift.open)::integer / 60,
      (week * 7 + shift.day + (shift.close <= shift.open)::integer) * 1440
        + extract(epoch FROM shift.close)::integer / 60
    )), '{}')
    FROM jsonb_to_recordset(hours) AS shift (day integer, open time, close time),
      generate_series(-1, 1) AS week
  );
--> statement-breakpoint

-- Removes plural and gender endings, in Spanish and English alike. PostgreSQL's Spanish stemmer
-- would give 'perro' and 'perrear' one stem. 'indie' and 'playa' keep their endings, which
-- distinguish them from 'india' and 'play'.
CREATE FUNCTION stem_search_text(content text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(normalize_search_text(content), '(?<=[a-z]{4})((?<!y)[ao]s?|(?<!i)es?|s)\M', '', 'g');
