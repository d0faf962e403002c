<resources>
    <color name="page">#16181b</color>
</resources>
