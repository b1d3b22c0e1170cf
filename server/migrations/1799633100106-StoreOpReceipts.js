export class StoreOpReceipts1799633100106 {
  name = "StoreOpReceipts1799633100106";

  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE "op_receipts" (
        "org_id" uuid NOT NULL,
        "record_id" uuid NOT NULL,
        "id" uuid NOT NULL,
        "op_ids" uuid array NOT NULL,
        "outcomes" jsonb NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_184f9a2fd93bd56f6ecb9d443e2" PRIMARY KEY ("org_id", "record_id", "id")
      )
    `);
    // The limit, in kB, holds a minute of op ids at 10,000 a second; see indexOpReceiptsJob.js.
    await queryRunner.query(`
      CREATE INDEX "op_receipts_op_ids" ON "op_receipts" USING gin ("op_ids")
      WITH (gin_pending_list_limit = 16384)
    `);
    // applied_ops has no record id, so its rows serve only as dependencies of later ops.
    await queryRunner.query(`
      INSERT INTO "op_receipts"
      SELECT org_id, '00000000-0000-0000-0000-000000000000', id, ARRAY[id],
        jsonb_build_object(id, jsonb_build_object('status', status, 'output', output)), applied_at
      FROM "applied_ops"
    `);
    await queryRunner.query(`DROP TABLE "applied_ops"`);

    await queryRunner.query(`ALTER TABLE "inspections" ALTER COLUMN "results" TYPE json`);
    // lz4 is several times faster than the default, but is an optional part of PostgreSQL.
    await queryRunner.query(`
      DO $$ BEGIN
        ALTER TABLE "inspections" ALTER COLUMN "results" SET COMPRESSION lz4;
      EXCEPTION WHEN feature_not_supported THEN NULL;
      END $$
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`ALTER TABLE "inspections" ALTER COLUMN "results" TYPE jsonb`);
    await queryRunner.query(`
      CREATE TABLE "applied_ops" (
        "org_id" uuid NOT NULL,
        "id" uuid NOT NULL,
        "status" text NOT NULL,
        "output" jsonb,
        "applied_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        PRIMARY KEY ("org_id", "id")
      )
    `);
    await queryRunner.query(`
      INSERT INTO "applied_ops"
      SELECT org_id, op_id, coalesce(outcomes -> op_id::text ->> 'status', 'applied'),
        outcomes -> op_id::text -> 'output', created_at
      FROM "op_receipts", unnest(op_ids) op_id
      ON CONFLICT DO NOTHING
    `);
    await queryRunner.query(`DROP TABLE "op_receipts"`);
  }
}
