# From the repository's root:  docker build --file infra/Dockerfile .
FROM node:22-bookworm-slim AS package
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination=/package

FROM node:22-bookworm-slim
# For `backup` and `restore`. It must be of the same major version as the PostgreSQL in compose.yaml.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends postgresql-client-15 \
  && rm -r /var/lib/apt/lists/*
RUN --mount=from=package,source=/package,target=/package \
  npm install --global /package/*.tgz \
  && npm cache clean --force \
  && install --directory --owner=node --group=node --mode=700 /data

USER node
WORKDIR /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK --interval=15s --start-period=2m \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["investor-network"]
CMD ["start"]
