// Every search reads the whole pending list of a GIN index, so the lists are kept short.
const GIN_OPTIONS = "WITH (gin_pending_list_limit = 512)";

export class AddDefectSearchText1799632813265 {
  name = "AddDefectSearchText1799632813265";

  async up(queryRunner) {
    // A trusted extension: the database's owner may create it.
    await queryRunner.query("CREATE EXTENSION IF NOT EXISTS pg_trgm");
    await queryRunner.query("ALTER TABLE defects ADD search_text text, ADD search_fragments text");
    await queryRunner.query(`
      UPDATE defects SET search_text = lower(regexp_replace(normalize(concat_ws(' ',
        'D-' || lpad(sequence_number::text, greatest(4, length(sequence_number::text)), '0'),
        title, description, location_description, trade, code_ref
      ), NFD), '[\\u0300-\\u036f]', '', 'g'))
    `);
    await queryRunner.query(`
      UPDATE defects SET search_fragments = (
        SELECT string_agg(DISTINCT substr(word, start, size), ' ')
        FROM regexp_split_to_table(search_text, '\\s+') word, generate_series(1, length(word)) start, generate_series(1, 2) size
      )
    `);
    // ALTER TABLE refuses a table with deferred checks outstanding.
    await queryRunner.query("SET CONSTRAINTS ALL IMMEDIATE");
    await queryRunner.query(
      "ALTER TABLE defects ALTER search_text SET NOT NULL, ALTER search_fragments SET NOT NULL",
    );
    await queryRunner.query(
      `CREATE INDEX defects_search_text ON defects USING gin (search_text gin_trgm_ops) ${GIN_OPTIONS}`,
    );
    await queryRunner.query(
      `CREATE INDEX defects_search_fragments ON defects USING gin (string_to_array(search_fragments, ' ')) ${GIN_OPTIONS}`,
    );
    await queryRunner.query("ANALYZE defects");
  }

  async down(queryRunner) {
    await queryRunner.query("ALTER TABLE defects DROP search_text, DROP search_fragments");
  }
}
