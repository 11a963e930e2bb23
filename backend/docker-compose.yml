services:
  relay:
    build:
      context: ..
      dockerfile: backend/Dockerfile
    environment:
      DATABASE_URL: postgres://relay:${POSTGRES_PASSWORD:?Set it in backend/.env}@database/relay
      RELAY_PROXY_HOPS: ${RELAY_PROXY_HOPS:-1}
      RELAY_CALLS_PER_MINUTE: ${RELAY_CALLS_PER_MINUTE:-}
      RELAY_REGISTRATIONS_PER_HOUR: ${RELAY_REGISTRATIONS_PER_HOUR:-}
      RELAY_CORS_ORIGINS: ${RELAY_CORS_ORIGINS:-}
    # Loopback only: the HTTPS proxy on this host is the way in.
    ports:
      - 127.0.0.1:${PORT:-4681}:4681
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped

  database:
    image: postgres:17
    # Terse errors leave out the row values that a failed statement would log.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: relay
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in backend/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username relay
      interval: 5s
    restart: unless-stopped

volumes:
  database:
