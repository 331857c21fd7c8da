import type { ColumnType, Generated } from 'kysely';
import type { Item } from '../../../contract/items';
import type { RemoteWorkspace } from '../../../contract/workspaces';
import type { Version } from '../../../src/sync/plan';
import type { KnownFile } from '../../connectors/connector';

export const workspacesMigration = `
  CREATE TABLE workspaces (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    name text NOT NULL,
    connection_id uuid REFERENCES connections ON DELETE SET NULL,
    location jsonb NOT NULL,
    placement uuid NOT NULL,
    counter integer NOT NULL DEFAULT 0,
    last_etag uuid,
    folders_version uuid NOT NULL DEFAULT gen_random_uuid(),
    asked integer NOT NULL DEFAULT 0,
    look_asked integer NOT NULL DEFAULT 0,
    look_asked_at timestamptz NOT NULL DEFAULT now(),
    served integer NOT NULL DEFAULT 0,
    unfinished boolean NOT NULL DEFAULT false,
    mirrored_placement uuid,
    remote_cursor text,
    hashed_at timestamptz NOT NULL DEFAULT now(),
    trouble text,
    vanished jsonb,
    answer jsonb,
    skipped jsonb NOT NULL DEFAULT '[]'
  );
  CREATE INDEX ON workspaces (account_id);
  CREATE INDEX ON workspaces (connection_id);

  CREATE TABLE items (
    id uuid NOT NULL,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    seq integer NOT NULL,
    etag uuid NOT NULL,
    kind text NOT NULL,
    path text NOT NULL,
    path_key text COLLATE "C" NOT NULL,
    title text,
    sha256 text,
    bytes integer NOT NULL,
    created_at double precision NOT NULL,
    updated_at double precision NOT NULL,
    trashed boolean NOT NULL,
    written_at timestamptz NOT NULL DEFAULT now(),
    remote jsonb,
    mirrored_path text,
    sending jsonb,
    recheck boolean NOT NULL DEFAULT false,
    pending boolean NOT NULL GENERATED ALWAYS AS (
      sending IS NOT NULL OR CASE WHEN trashed THEN remote IS NOT NULL
      ELSE path IS DISTINCT FROM mirrored_path OR sha256 IS DISTINCT FROM remote ->> 'sha256' END
    ) STORED,
    text bytea,
    PRIMARY KEY (id, workspace_id)
  );
  CREATE INDEX ON items (workspace_id, seq);
  CREATE INDEX ON items (workspace_id, path_key);
  CREATE INDEX ON items (workspace_id, seq) WHERE pending;
  CREATE INDEX ON items (sha256, workspace_id) WHERE kind = 'attachment';
  CREATE INDEX ON items (written_at) WHERE trashed AND sha256 IS NOT NULL;

  CREATE TABLE writes (
    etag uuid NOT NULL,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    item_id uuid NOT NULL,
    seq integer NOT NULL,
    PRIMARY KEY (workspace_id, etag)
  );

  CREATE TABLE folders (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    path_key text COLLATE "C" NOT NULL,
    path text NOT NULL,
    removed boolean NOT NULL,
    pending boolean NOT NULL DEFAULT true,
    PRIMARY KEY (workspace_id, path_key)
  );

  CREATE TABLE blobs (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    sha256 text NOT NULL,
    key uuid NOT NULL,
    bytes integer NOT NULL,
    wanted_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (workspace_id, sha256)
  );

  -- No cascade reaches media storage, so whatever deletes a blob's row leaves its key here for the sweep.
  CREATE TABLE loose_media (
    key uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
  );
  CREATE FUNCTION loosen_media() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN INSERT INTO loose_media VALUES (OLD.key, now()); RETURN NULL; END
  $$;
  CREATE TRIGGER loosen_media AFTER DELETE ON blobs FOR EACH ROW EXECUTE FUNCTION loosen_media();
`;

/** Read as a value, and written as its JSON. */
type Json<Value> = ColumnType<Value, string | null | undefined, string | null>;

export interface WorkspaceTables {
  workspaces: {
    id: string;
    account_id: string;
    name: string;
    connection_id: string | null;
    location: Json<RemoteWorkspace['location']>;
    /** New each time that the user chooses the folder. The marker file holds it. */
    placement: string;
    /** The `seq` of the last write. Its row lock makes writes appear in the order of their numbers. */
    counter: Generated<number>;
    last_etag: string | null;
    folders_version: Generated<string>;
    /** Counts the requests for a pass. `look_asked` is the last that wanted a listing, and `served` the last one met. */
    asked: Generated<number>;
    look_asked: Generated<number>;
    look_asked_at: Generated<Date>;
    served: Generated<number>;
    unfinished: Generated<boolean>;
    /** The placement that the items' `remote` columns speak of. */
    mirrored_placement: string | null;
    remote_cursor: string | null;
    hashed_at: Generated<Date>;
    trouble: RemoteWorkspace['trouble'];
    vanished: Json<RemoteWorkspace['vanished']>;
    answer: Json<{ id: string; answer: 'delete' | 'keep' } | null>;
    skipped: Json<RemoteWorkspace['skipped']>;
  };
  items: {
    id: string;
    workspace_id: string;
    seq: number;
    etag: string;
    kind: Item['kind'];
    path: string;
    path_key: string;
    title: string | null;
    /** Null in a tombstone. */
    sha256: string | null;
    bytes: number;
    created_at: number;
    updated_at: number;
    trashed: boolean;
    written_at: Generated<Date>;
    /** Its file as last read or written. */
    remote: Json<KnownFile | null>;
    /** The item's path at that time. The file has another where two files share a name, or the remote refused one. */
    mirrored_path: string | null;
    /** A write to the remote whose outcome is not known yet. */
    sending: Json<Version | null>;
    /** The next look reads its file whatever the listing says. */
    recheck: Generated<boolean>;
    pending: ColumnType<boolean, never, never>;
    /** A note's file, as bytes since PostgreSQL's text cannot hold every character. */
    text: Buffer | null;
  };
  /** Every write. It answers one that is sent again, and shows whether a cursor is from this database's past. */
  writes: { etag: string; workspace_id: string; item_id: string; seq: number };
  folders: {
    workspace_id: string;
    path_key: string;
    path: string;
    removed: boolean;
    pending: Generated<boolean>;
  };
  blobs: {
    workspace_id: string;
    sha256: string;
    key: string;
    bytes: number;
    wanted_at: Generated<Date>;
  };
  loose_media: { key: string; expires_at: Date };
}
