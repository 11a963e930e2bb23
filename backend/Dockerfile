# Build from the repository's root: docker build -f backend/Dockerfile .
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm run -s setup && node scripts/build-relay.mjs

FROM node:24-slim
COPY --from=build /source/backend/dist /relay
RUN mkdir /data && chown node /data
ENV HOST=0.0.0.0 PORT=4681 RELAY_DATA_DIR=/data/relay
USER node
VOLUME /data
EXPOSE 4681
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
CMD ["node", "/relay/main.js"]
