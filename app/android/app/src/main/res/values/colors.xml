<resources>
    <color name="page">#f4f4f5</color>
    <color name="lime">#bcdc64</color>
    <color name="glove">#16181b</color>
</resources>
