DROP TABLE sessions, deleted_accounts, accounts;
