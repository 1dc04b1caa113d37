<resources>
    <color name="page">#F1F3F5</color>
    <color name="accent">#1344FF</color>
    <bool name="page_is_light">true</bool>
</resources>
