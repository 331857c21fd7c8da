<resources>
    <color name="launch_page">#0d1214</color>
    <color name="launch_accent">#94c8e1</color>
</resources>
