<resources>
    <color name="launch_page">#eef3f6</color>
    <color name="launch_accent">#2e657b</color>
</resources>
