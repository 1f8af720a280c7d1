<resources>
    <color name="primary">#5468D4</color>
    <color name="splash_background">#BFE6FF</color>
</resources>
