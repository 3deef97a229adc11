-- Runs once, when the cluster is made. Neither server is a superuser, and neither can open the other's database.
\getenv api_password API_DATABASE_PASSWORD
\getenv synapse_password SYNAPSE_DATABASE_PASSWORD

CREATE ROLE network LOGIN PASSWORD :'api_password';
CREATE DATABASE network OWNER network;

CREATE ROLE synapse LOGIN PASSWORD :'synapse_password';
-- Synapse refuses any other locale.
CREATE DATABASE synapse OWNER synapse TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C';

REVOKE CONNECT ON DATABASE network, synapse FROM PUBLIC;
