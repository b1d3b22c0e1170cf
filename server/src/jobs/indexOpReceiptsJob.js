/**
 * Merges the pending list of the op id index. When the list reaches its limit an insert does this
 * instead, while it holds its organisation's lock.
 */
export default {
  name: "index-op-receipts",
  cron: "* * * * *",
  queueOptions: { retryLimit: 0, policy: "stately" },
  handle: ({ dataSource }) =>
    dataSource.query("SELECT gin_clean_pending_list('op_receipts_op_ids')"),
};
