FROM node:24-slim AS package
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-slim
COPY --from=package /tmp/verified-singles-*.tgz /tmp/
RUN npm install --global /tmp/verified-singles-*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
ENTRYPOINT ["verified-singles"]
CMD ["serve"]
