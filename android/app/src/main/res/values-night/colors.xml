<resources>
    <color name="page">#0E1116</color>
    <color name="accent">#8FA8FF</color>
    <bool name="page_is_light">false</bool>
</resources>
