name: Daily data

on:
  schedule:
    # 05:23 in Jakarta: the operator's boards show the day that they are asked on.
    - cron: '23 22 * * *'
  workflow_dispatch:
    inputs:
      accept-loss:
        description: Losses that are real, as the report names them, such as krl-bogor:weekend
        type: string
      confirm:
        description: Operators whose published times you have found to be current, such as LRT
        type: string

permissions:
  contents: read

concurrency: data

jobs:
  publish:
    if: vars.DATASET_REPOSITORY != ''
    runs-on: ubuntu-latest
    timeout-minutes: 45
    defaults:
      run:
        # Naming the shell turns on pipefail, so that tee hides no failure.
        shell: bash
    env:
      ACCEPT_LOSS: ${{ inputs.accept-loss }}
      PUBLISHED: generated/published
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - run: npm ci
      - uses: actions/checkout@v5
        with:
          repository: ${{ vars.DATASET_REPOSITORY }}
          token: ${{ secrets.DATASET_TOKEN }}
          path: ${{ env.PUBLISHED }}

      - name: Collect and check
        id: refresh
        env:
          CONFIRM: ${{ inputs.confirm }}
          SAMBUNG_GITHUB_TOKEN: ${{ github.token }}
        run: |
          from=()
          if [ -d "$PUBLISHED/gtfs" ]; then from=(--from "$PUBLISHED/gtfs"); fi
          status=0
          npm run -s data:refresh -- "${from[@]}" --accept-loss="$ACCEPT_LOSS" --confirm="$CONFIRM" |
            tee generated/report.md "$GITHUB_STEP_SUMMARY" || status=$?
          # With 2, the feed is sound and gets published before the run fails.
          if [ "$status" = 2 ]; then echo 'attention=true' >> "$GITHUB_OUTPUT"; else exit "$status"; fi

      - name: Publish
        run: npm run -s data:publish -- --out "$PUBLISHED" --accept-loss="$ACCEPT_LOSS"

      - name: Push
        working-directory: ${{ env.PUBLISHED }}
        run: |
          git add --all
          if git diff --cached --quiet; then exit 0; fi
          git config user.name 'github-actions[bot]'
          git config user.email '41898282+github-actions[bot]@users.noreply.github.com'
          git commit -m "Refresh dataset $(jq -r .version manifest.json)" -m "$(cat ../report.md)"
          git push

      - name: Tell the keeper
        if: steps.refresh.outputs.attention == 'true'
        run: |
          echo '::error::What was sound is published. The summary says what needs attention.'
          exit 1

  # GitHub switches off a public repository's schedule after 60 days with no activity there.
  stay-scheduled:
    if: vars.DATASET_REPOSITORY != '' && github.event_name == 'schedule'
    runs-on: ubuntu-latest
    timeout-minutes: 5
    permissions:
      actions: write
    steps:
      - env:
          GH_TOKEN: ${{ github.token }}
        run: gh api --method PUT "repos/$GITHUB_REPOSITORY/actions/workflows/data.yml/enable"
