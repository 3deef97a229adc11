"""Ends Synapse when PostgreSQL goes away, so that its supervisor starts it afresh.

Synapse 1.160 reconnects by itself, but a room that was being written to can keep a row in
state_groups_persisting. It then refuses every message there until its next start clears the row.
"""

import logging
import os
import select
import threading

import psycopg2


class ExitWithDatabase:
    def __init__(self, config, api):
        connection = psycopg2.connect(config["dsn"], keepalives_idle=10, keepalives_interval=5)
        threading.Thread(target=exit_when_lost, args=[connection], daemon=True).start()


def exit_when_lost(connection):
    try:
        while True:
            select.select([connection], [], [])
            connection.poll()
    except psycopg2.Error:
        logging.getLogger(__name__).error("Lost the database. Exiting, to be started again.")
        os._exit(1)
